# One API process and its PostgreSQL. Copy .env.example to .env, fill it in, and put a TLS proxy in front.
x-storage: &storage
    DATABASE_URL: postgres://fitness:${POSTGRES_PASSWORD:?Set it in .env}@database/fitness
    MEDIA_DIR: /media

services:
    api:
        build: .
        env_file: .env
        environment:
            <<: *storage
            HOST: 0.0.0.0
            PORT: 3000
        ports: ["127.0.0.1:${PORT:-3000}:3000"]
        volumes: ["media:/media"]
        depends_on:
            database: { condition: service_healthy }
        restart: unless-stopped
        stop_grace_period: 30s

    database:
        image: postgres:15
        environment:
            POSTGRES_USER: fitness
            POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
        volumes: ["database:/var/lib/postgresql/data"]
        healthcheck:
            test: pg_isready --host 127.0.0.1 --username fitness
            interval: 5s
        restart: unless-stopped

    # docker compose run --rm tools /scripts/backup.sh /backups/<name>
    tools:
        image: postgres:15
        profiles: [tools]
        entrypoint: sh
        environment: *storage
        volumes: ["media:/media", "./scripts:/scripts:ro", "./backups:/backups"]
        depends_on:
            database: { condition: service_healthy }

volumes:
    database:
    media:

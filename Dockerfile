FROM node:20-slim AS manifests
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
COPY core/package.json core/
COPY backend/package.json backend/
COPY frontend/package.json frontend/
COPY tools/package.json tools/

FROM manifests AS build
RUN npm ci --ignore-scripts --include-workspace-root --workspace core --workspace backend
COPY tsconfig.base.json ./
COPY scripts scripts
COPY core core
COPY backend backend
RUN node scripts/build_server.mjs server manage

FROM manifests
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 MEDIA_DIR=/media
RUN npm ci --ignore-scripts --omit=dev --workspaces=false && npm cache clean --force && chown node /media
COPY backend/migrations backend/migrations
COPY backend/fixtures backend/fixtures
COPY --from=build /app/backend/dist backend/dist
USER node
VOLUME /media
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["node", "backend/dist/server.mjs"]

--> statement-breakpoint
-- Drizzle cannot declare triggers, so `npm run db:generate` appends database/leaderboard.sql to the migration.
-- As triggers they also see what no code of ours does, such as the cascade when an account is deleted.
create sequence score_arrivals;
--> statement-breakpoint
-- More points first, then whoever reached them earlier, then whoever's write arrived first.
create function place_score() returns trigger language plpgsql as $$
begin
    if tg_op = 'INSERT' or (new.points, new.reached_at) <> (old.points, old.reached_at) then
        new.sort_key := new.points * -1e30 + round(extract(epoch from new.reached_at) * 1e18)
            + nextval('score_arrivals');
    end if;
    new.listed := new.points > 0
        and exists (select from users where id = new.user_id and leaderboard_opt_in and nickname is not null);
    return new;
end $$;
--> statement-breakpoint
create trigger place_score before insert or update on scores for each row execute function place_score();
--> statement-breakpoint
create function record_rank_move() returns trigger language plpgsql as $$
begin
    insert into rank_moves (period, sort_key, change)
    select old.period, old.sort_key, -1 where old.listed
    union all
    select new.period, new.sort_key, 1 where new.listed;
    return null;
end $$;
--> statement-breakpoint
create trigger record_rank_move after insert or update or delete on scores
    for each row execute function record_rank_move();
--> statement-breakpoint
-- Touching her scores makes place_score judge them again.
create function relist_scores() returns trigger language plpgsql as $$
begin
    update scores set modified_at = now() where user_id = new.id;
    return null;
end $$;
--> statement-breakpoint
create trigger relist_scores after update of leaderboard_opt_in, nickname on users for each row
    when (old.leaderboard_opt_in <> new.leaderboard_opt_in or (old.nickname is null) <> (new.nickname is null))
    execute function relist_scores();

-- Calls the tick function each minute, once Vault holds `project_url` and `tick_secret`. Where
-- these extensions do not exist, something outside the database has to call it.
do $$
begin
  if (
    select count(*) from pg_available_extensions
    where name in ('pg_cron', 'pg_net', 'supabase_vault')
  ) < 3 then
    return;
  end if;

  create extension if not exists pg_cron with schema pg_catalog;
  create extension if not exists pg_net with schema extensions;
  perform cron.schedule('liniya-tick', '* * * * *', $job$
    select net.http_post(
      url := rtrim(project.decrypted_secret, '/') || '/functions/v1/tick',
      headers := jsonb_build_object(
        'Content-Type', 'application/json', 'Authorization', 'Bearer ' || tick.decrypted_secret
      ),
      timeout_milliseconds := 55000
    )
    from vault.decrypted_secrets project, vault.decrypted_secrets tick
    where project.name = 'project_url' and tick.name = 'tick_secret'
  $job$);

  -- pg_cron logs every run and never clears the log.
  perform cron.schedule('liniya-cron-log', '17 1 * * *', $job$
    delete from cron.job_run_details where end_time < now() - interval '7 days'
  $job$);
end $$;

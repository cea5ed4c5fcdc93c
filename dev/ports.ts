const supabase = Number(process.env.LINIYA_SUPABASE_PORT ?? 54321);
const web = Number(process.env.LINIYA_WEB_PORT ?? 8081);

/** Set the two variables to run several checkouts side by side. */
export const PORTS = { supabase, web, testWeb: web + 1, smtp: web + 2, outageSmtp: web + 3 };

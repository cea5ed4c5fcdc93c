import { corsHeaders } from '@supabase/supabase-js/cors';

import { Refusal } from '../domain/refusal.ts';

const HEADERS = { ...corsHeaders, 'Access-Control-Max-Age': '7200', 'Cache-Control': 'no-store' };

function refusalResponse({ status, code, details }: Refusal): Response {
  const response = Response.json({ error: { code, details } }, { status, headers: HEADERS });
  if (typeof details.retryAt === 'string') {
    response.headers.set('Retry-After', new Date(details.retryAt).toUTCString());
  }
  return response;
}

/** Serves a function that answers JSON. It refuses by throwing a Refusal. */
export function serve(handle: (request: Request) => Promise<unknown>): void {
  Deno.serve(async (request) => {
    if (request.method === 'OPTIONS') return new Response(null, { status: 204, headers: HEADERS });
    try {
      return Response.json((await handle(request)) ?? null, { headers: HEADERS });
    } catch (error) {
      if (error instanceof Refusal) return refusalResponse(error);
      console.error(error);
      return refusalResponse(new Refusal(500, 'server_error'));
    }
  });
}

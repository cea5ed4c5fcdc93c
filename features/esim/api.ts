import { invoke, rpc } from '@/lib/backend/calls';
import { type ChangeOutcome, changeOutcomeSchema } from '@domain/change';
import { type EsimRequest, type LineEsim, lineEsimSchema } from '@domain/esim';

export function fetchLineEsim(lineId: string): Promise<LineEsim> {
  return rpc('esim_of_line', { p_line_id: lineId }, lineEsimSchema);
}

export function createEsim(request: EsimRequest, key: string): Promise<ChangeOutcome> {
  return invoke('createEsim', { ...request, key }, changeOutcomeSchema);
}

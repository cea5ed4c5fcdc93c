import { createOperatorClient, type OperatorClient } from '@/scripts/operator/client';

import { LOCAL_SECRETS, localProject } from './project';

/** The operator API of the local project. */
export const operator: OperatorClient = (name, input) =>
  createOperatorClient(localProject().url, LOCAL_SECRETS.OPERATOR_API_SECRET)(name, input);

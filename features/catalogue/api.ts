import { rpc } from '@/lib/backend/calls';
import { type Catalogue, catalogueSchema } from '@domain/catalogue';

export const fetchCatalogue = (): Promise<Catalogue> => rpc('catalogue', {}, catalogueSchema);

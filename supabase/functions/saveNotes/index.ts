import { notesRequestSchema } from '../_shared/domain/notes.ts';
import { serve } from '../_shared/http/serve.ts';
import { coordinatorWrite } from '../_shared/http/write.ts';

serve(coordinatorWrite('save_notes', notesRequestSchema));

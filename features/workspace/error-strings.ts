// Any screen can receive any error code. Each of these registers its `errors` strings on import.
import '@/features/accounts';
import '@/features/attachments';
import '@/features/auth';
import '@/features/back-office';
import '@/features/chat';
import '@/features/documents';
import '@/features/esim';
import '@/features/golden';
import '@/features/import';
import '@/features/lines';
import '@/features/offers';
import '@/features/reports';
import '@/features/requests';

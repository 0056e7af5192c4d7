export { saveArchive as saveReport } from '@/services/export/saveArchive';

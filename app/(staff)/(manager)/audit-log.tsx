export { AuditLogScreen as default } from '@/src/screens/audit-log/AuditLogScreen';

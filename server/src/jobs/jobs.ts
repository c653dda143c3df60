import { accountingJobs } from '../features/accounting/accounting.jobs.js';
import { accountJobs } from '../features/accounts/accounts.jobs.js';
import { approvalJobs } from '../features/approvals/approvals.jobs.js';
import { coverSearchJobs } from '../features/coverSearch/coverSearch.jobs.js';
import { membershipJobs } from '../features/membership/membership.jobs.js';
import { notificationJobs } from '../features/notifications/notifications.jobs.js';
import type { Job } from './defineJob.js';
import { maintenanceJobs } from './maintenance.jobs.js';

export const jobs: Job[] = [
  ...accountingJobs,
  ...accountJobs,
  ...approvalJobs,
  ...coverSearchJobs,
  ...membershipJobs,
  ...notificationJobs,
  ...maintenanceJobs,
];

import { lt } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob } from '../../jobs/defineJob.js';
import { passwordResets, signUps } from './emailLinks.tables.js';
import { sendPasswordResetLink } from './resetPassword.js';
import { sendSignUpLink } from './signUp.js';

export const deleteExpiredLinks = defineJob({
  name: 'delete_expired_links',
  payloadSchema: z.object({}),
  schedule: '23 * * * *',
  async run({ database, clock }) {
    await database.delete(signUps).where(lt(signUps.expiresAt, clock.now()));
    await database.delete(passwordResets).where(lt(passwordResets.expiresAt, clock.now()));
  },
});

export const accountJobs = [sendSignUpLink, sendPasswordResetLink, deleteExpiredLinks];

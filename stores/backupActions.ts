import dayjs from 'dayjs';

import {
  MAX_BACKUP_BYTES,
  parseBackup,
  planImport,
  serializeBackup,
  type Backup,
  type BackupBusiness,
  type BackupResult,
} from '@/domain/backup';
import { CALENDAR_DATE_FORMAT } from '@/domain/schemas';

import { ActionError } from './actionError';
import type { BusinessStore } from './businessStore';
import type { ProjectStore } from './projectStore';
import type { StoreContext } from './storeContext';

export function createBackupActions(
  { services, runExclusive, getCurrentAccess }: StoreContext,
  projectStore: ProjectStore,
  businessStore: BusinessStore,
) {
  async function buildBackup(): Promise<Backup> {
    const { logoFileName: _logoFileName, updatedAt, ...details } = businessStore.getState().profile;
    const logoBase64 = await businessStore.readLogo().catch(() => null);
    return {
      exportedAt: new Date().toISOString(),
      projects: [...projectStore.getState().projects.values()],
      business: updatedAt === null ? null : { ...details, logoBase64, updatedAt },
    };
  }

  /** An import never deletes, so a backup without a logo leaves this device's logo in place. */
  async function importBusiness({ logoBase64, ...fields }: BackupBusiness): Promise<void> {
    const logo = logoBase64 ? { logoFileName: await businessStore.writeLogoFile(logoBase64) } : {};
    await businessStore.commitProfile({ ...fields, ...logo });
  }

  return {
    /** An unreadable logo must not keep the projects out of a backup, so it is only reported. */
    async exportBackup(): Promise<{ isLogoMissing: boolean }> {
      const backup = await runExclusive(buildBackup);
      const fileName = `Quoin backup ${dayjs().format(CALENDAR_DATE_FORMAT)}.json`;
      await services.backupFiles.share(fileName, serializeBackup(backup));
      const hasLogo = businessStore.getState().profile.logoFileName !== null;
      return { isLogoMissing: hasLogo && !backup.business?.logoBase64 };
    },

    /** Returns `null` when the user cancels. It changes nothing. */
    async pickBackup(): Promise<BackupResult | null> {
      const file = await services.backupFiles.pick();
      if (!file) return null;
      if (file.byteCount > MAX_BACKUP_BYTES) return { errorCode: 'tooLarge' };
      return parseBackup(await file.readText());
    },

    /** Adds the new projects listed in `addedIds`, and applies every newer record. */
    importBackup: (backup: Backup, addedIds: ReadonlySet<string>) =>
      runExclusive(async () => {
        const { projects } = projectStore.getState();
        const plan = planImport(backup, projects, businessStore.getState().profile);
        const added = plan.added.filter((project) => addedIds.has(project.id));
        if (added.length > getCurrentAccess(null).remainingProjectCount) {
          throw new ActionError('projectLimit');
        }
        await projectStore.commitProjects([...added, ...plan.updated]);
        if (plan.business) await importBusiness(plan.business);
      }),
  };
}

import * as v from 'valibot';

import { MAX_LOGO_BYTES } from './logo';
import { BUSINESS_DETAILS_ENTRIES, hasUniqueIds, ProjectSchema, TimestampSchema } from './schemas';
import type { BusinessProfile, Project } from './types';

export const MAX_BACKUP_BYTES = 50 * 1024 * 1024;
const BACKUP_FORMAT = 'quoin-backup';
const BACKUP_FORMAT_VERSION = 1;

// Base64 that starts with the PNG signature.
const LogoSchema = v.pipe(
  v.string(),
  v.maxLength(Math.ceil(MAX_LOGO_BYTES / 3) * 4),
  v.regex(/^iVBORw0KGgo[A-Za-z0-9+/]*={0,2}$/),
  v.check((base64) => base64.length % 4 === 0),
);

const HeaderSchema = v.object({ format: v.literal(BACKUP_FORMAT), formatVersion: v.number() });

const BackupSchema = v.object({
  exportedAt: TimestampSchema,
  projects: v.pipe(v.array(ProjectSchema), v.check<Project[]>(hasUniqueIds)),
  business: v.nullable(
    v.object({
      ...BUSINESS_DETAILS_ENTRIES,
      logoBase64: v.nullable(LogoSchema),
      updatedAt: TimestampSchema,
    }),
  ),
});

export type Backup = v.InferOutput<typeof BackupSchema>;
export type BackupBusiness = NonNullable<Backup['business']>;
export type BackupErrorCode = 'tooLarge' | 'notABackup' | 'truncated' | 'newerFormat' | 'damaged';
export type BackupResult =
  { backup: Backup; errorCode?: undefined } | { backup?: undefined; errorCode: BackupErrorCode };

export interface ImportPlan {
  added: Project[];
  /** The merged records for projects whose copy in the backup is newer. */
  updated: Project[];
  unchangedCount: number;
  /** Set when the backup's profile is newer. */
  business: BackupBusiness | null;
}

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, formatVersion: BACKUP_FORMAT_VERSION, ...backup });
}

function classifyInvalidJson(text: string): BackupErrorCode {
  if (!text.includes(BACKUP_FORMAT)) return 'notABackup';
  const hasUnclosedObject = text.split('{').length > text.split('}').length;
  return hasUnclosedObject ? 'truncated' : 'damaged';
}

export function parseBackup(text: string): BackupResult {
  let content: unknown;
  try {
    // `trim` also removes the byte order mark that some editors add.
    content = JSON.parse(text.trim());
  } catch {
    return { errorCode: classifyInvalidJson(text) };
  }
  if (!v.is(HeaderSchema, content)) return { errorCode: 'notABackup' };
  if (content.formatVersion > BACKUP_FORMAT_VERSION) return { errorCode: 'newerFormat' };
  const result = v.safeParse(BackupSchema, content, { abortEarly: true });
  return result.success ? { backup: result.output } : { errorCode: 'damaged' };
}

/** An import never deletes, so quotes that exist only on this device stay. */
function mergeProject(local: Project, imported: Project): Project {
  const importedIds = new Set(imported.quotes.map((quote) => quote.id));
  const localOnlyQuotes = local.quotes.filter((quote) => !importedIds.has(quote.id));
  return { ...imported, quotes: [...imported.quotes, ...localOnlyQuotes] };
}

export function planImport(
  backup: Backup,
  projects: ReadonlyMap<string, Project>,
  profile: BusinessProfile,
): ImportPlan {
  const added: Project[] = [];
  const updated: Project[] = [];
  for (const imported of backup.projects) {
    const local = projects.get(imported.id);
    if (!local) added.push(imported);
    else if (imported.updatedAt > local.updatedAt) updated.push(mergeProject(local, imported));
  }
  const { business } = backup;
  return {
    added,
    updated,
    unchangedCount: backup.projects.length - added.length - updated.length,
    business: business && business.updatedAt > (profile.updatedAt ?? '') ? business : null,
  };
}

import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getUpgradeHref } from '@/components/access/features';
import type { ProjectProps } from '@/components/project/ProjectRoute';
import { GroupedCard } from '@/components/ui/Card';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { TextField } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { TEXT_RULES } from '@/domain/validation';
import { useAccess } from '@/hooks/useAccess';
import { useStores } from '@/hooks/useApp';
import { submitFields, useTextField } from '@/hooks/useField';
import { useCurrentSheet, useOpenSheet } from '@/hooks/useSheet';

export function DeleteProjectSheet({ project }: ProjectProps) {
  const { t } = useTranslation();
  const { projectStore } = useStores();
  const { isActiveProject } = useAccess(project.id);
  const sentences = [
    t('home.deletion.message', { name: project.name }),
    project.quotes.length > 0 && t('home.deletion.quotes', { count: project.quotes.length }),
    isActiveProject && t('home.deletion.keepsPass'),
  ];
  return (
    <ConfirmationSheet
      isDestructive
      title={t('home.deletion.title')}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={t('home.deletion.confirm')}
      onConfirm={() => projectStore.deleteProject(project.id)}
    />
  );
}

interface NameSheetProps {
  title: string;
  initialName: string;
  onSave: (name: string) => Promise<unknown>;
}

function NameSheet({ title, initialName, onSave }: NameSheetProps) {
  const { t } = useTranslation();
  const name = useTextField(initialName, TEXT_RULES.projectName, t('wizard.finish.nameEmpty'));
  return (
    <FormSheet
      title={title}
      isDirty={name.isDirty}
      onSubmit={() => {
        const values = submitFields({ name });
        return values && onSave(values.name);
      }}
    >
      <TextField label={t('wizard.finish.name')} selectTextOnFocus {...name.inputProps} />
    </FormSheet>
  );
}

export function DuplicateProjectSheet({ project }: ProjectProps) {
  const { t } = useTranslation();
  const { projectStore } = useStores();
  const suffix = ` ${t('home.copySuffix')}`;
  const stem = [...project.name].slice(0, TEXT_RULES.projectName.maxLength - suffix.length);
  return (
    <NameSheet
      title={t('home.duplicateTitle')}
      initialName={stem.join('') + suffix}
      onSave={(name) => projectStore.duplicateProject(project.id, name)}
    />
  );
}

export function ProjectActionsSheet({ project }: ProjectProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { projectStore } = useStores();
  const { canCreateProject } = useAccess();
  const { closeSheet } = useCurrentSheet();
  const openSheet = useOpenSheet();

  function replaceSheet(sheet: ReactNode) {
    closeSheet();
    openSheet(sheet);
  }

  function startRename() {
    replaceSheet(
      <NameSheet
        title={t('home.renameTitle')}
        initialName={project.name}
        onSave={(name) => projectStore.renameProject(project.id, name)}
      />,
    );
  }

  function startDuplicate() {
    if (canCreateProject) return replaceSheet(<DuplicateProjectSheet project={project} />);
    closeSheet();
    router.navigate(getUpgradeHref('duplicateProject', project.id));
  }

  return (
    <Sheet title={project.name}>
      <GroupedCard>
        <ListRow icon="pencil" title={t('home.rename')} onPress={startRename} />
        <ListRow
          icon="copy"
          tone="teal"
          title={t('home.duplicate')}
          detail={t('home.duplicateDetail')}
          trailingIcon={canCreateProject ? undefined : 'lock-closed'}
          stateLabel={canCreateProject ? undefined : t('locked')}
          onPress={startDuplicate}
        />
        <ListRow
          icon="trash"
          tone="red"
          title={t('actions.delete')}
          onPress={() => replaceSheet(<DeleteProjectSheet project={project} />)}
        />
      </GroupedCard>
    </Sheet>
  );
}

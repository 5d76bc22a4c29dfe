import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { FeatureGate } from '@/components/access/FeatureGate';
import type { ProjectFeature } from '@/components/access/features';
import { NotFoundScreen } from '@/components/shell/errorScreens';
import type { Project } from '@/domain/types';
import { useProject } from '@/hooks/useProject';

export interface ProjectProps {
  project: Project;
}

interface ProjectRouteProps {
  screen: ComponentType<ProjectProps>;
  /** The feature that the plan must include. */
  feature?: ProjectFeature;
}

/** Renders `screen` with the project that the route's `id` names. */
export function ProjectRoute({ screen: ProjectScreen, feature }: ProjectRouteProps) {
  const project = useProject(useLocalSearchParams<{ id: string }>().id);
  if (!project) return <NotFoundScreen />;
  if (!feature) return <ProjectScreen project={project} />;
  return (
    <FeatureGate feature={feature} projectId={project.id}>
      <ProjectScreen project={project} />
    </FeatureGate>
  );
}

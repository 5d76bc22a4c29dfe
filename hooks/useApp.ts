import { AppContext } from '@/contexts/appContext';

import { useRequiredContext } from './useRequiredContext';

function useAppDependencies() {
  return useRequiredContext(AppContext, 'AppContext');
}

export function useServices() {
  return useAppDependencies().services;
}

export function usePlatformComponents() {
  return useAppDependencies().components;
}

export function useStores() {
  return useAppDependencies().stores;
}

export function useFormatters() {
  return useAppDependencies().formatters;
}

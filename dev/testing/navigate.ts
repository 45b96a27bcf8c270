import type { AppParamList } from '@/navigation/paramLists';

/** Opens a screen directly, so a test drives only the step that it is about. */
export type Navigate = <Name extends keyof AppParamList>(
  name: Name,
  params?: AppParamList[Name],
) => Promise<void>;

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';

import type { AccountParamList, LockedParamList } from '@/navigation/routes/accountRoutes';
import type { CaptureParamList } from '@/navigation/routes/captureRoutes';
import type { MapParamList } from '@/navigation/routes/mapRoutes';
import type { MeasureParamList } from '@/navigation/routes/measureRoutes';
import type { MemberParamList } from '@/navigation/routes/memberRoutes';
import type { RecordParamList } from '@/navigation/routes/recordRoutes';
import type { TransferParamList } from '@/navigation/routes/transferRoutes';
import type { RoundFilter } from '@/services/map/roundProgress';

export type ScreenMap<ParamList> = Partial<Record<keyof ParamList, ComponentType>>;

export type TabParamList = {
  /** `roundFilter` replaces the map's stored filter. */
  Map: { roundFilter?: RoundFilter } | undefined;
  /** `assetId` opens the Samples tab filtered to that asset, and `shapeId` filters to a shape. */
  Tables: { kind?: 'assets' | 'samples'; assetId?: string; shapeId?: string } | undefined;
  Scan: undefined;
  Charts: undefined;
  Overview: undefined;
};

export type ProjectParamList = RecordParamList &
  CaptureParamList &
  MeasureParamList &
  MapParamList &
  MemberParamList &
  TransferParamList & {
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    FirstSync: undefined;
    AwaitingApproval: undefined;
    ProjectSettings: undefined;
    Sync: undefined;
  };

export type RootParamList = AccountParamList &
  LockedParamList & {
    SignIn: undefined;
    Settings: undefined;
    Projects: undefined;
    NewProject: undefined;
    Project: { projectId: string };
  };

/** A screen of a project can also navigate to a screen of the root stack. */
export type AppParamList = RootParamList & ProjectParamList;

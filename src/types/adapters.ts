import type { ServiceAdapters, SystemAdapters } from '@/types/coreAdapters';
import type { DocumentAdapters } from '@/types/documentAdapters';
import type { LocationAdapters } from '@/types/locationAdapters';
import type { MapAdapters } from '@/types/mapAdapters';
import type { MediaAdapters } from '@/types/mediaAdapters';

/** Everything that touches the device. `index.ts` passes the real set and `dev/` passes fakes. */
export type Adapters = ServiceAdapters &
  SystemAdapters &
  LocationAdapters &
  MapAdapters &
  MediaAdapters &
  DocumentAdapters;

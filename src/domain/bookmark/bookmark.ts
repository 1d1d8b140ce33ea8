import type { FetchState, NamedLocation } from '@/domain/location/location';
import type { Notam } from '@/domain/notam/notam';
import type { Timestamp } from '@/domain/time/time';

export interface StoredBookmark {
  /** A snapshot that outlives the cached NOTAM. A refresh of its location updates it. */
  notam: Notam;
  createdAt: Timestamp;
}

export interface Bookmark extends StoredBookmark {
  location: NamedLocation & FetchState;
}

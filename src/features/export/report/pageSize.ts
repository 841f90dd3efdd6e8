import type { PageSize } from '@/shared/services/files';

const A4: PageSize = { widthPt: 595, heightPt: 842 };
const LETTER: PageSize = { widthPt: 612, heightPt: 792 };

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** `regionCode` is an ISO 3166-1 alpha-2 code. */
export function getPageSize(regionCode: string | null): PageSize {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? LETTER : A4;
}

import {groupItems} from '../collection/groupItems';
import {formatCalendarDate} from '../time/timeFormats';
import type {Visit} from './savedRecords';

/** Returns one group per month, titled for example "January 2027", keeping the order of visits. */
export function groupVisitsByMonth(visits: readonly Visit[]): {title: string; items: Visit[]}[] {
  const visitsByMonth = groupItems(visits, visit => visit.visitedOn.slice(0, 'YYYY-MM'.length));
  return [...visitsByMonth].map(([month, items]) => ({title: formatCalendarDate(`${month}-01`, 'MMMM yyyy'), items}));
}

import {splitList} from './splitList';

/** Postal codes of US states, Canadian provinces and Australian states, each followed by its name. */
const REGION_CODES = `
  AL Alabama, AK Alaska, AZ Arizona, AR Arkansas, CA California, CO Colorado, CT Connecticut, DE Delaware, FL Florida,
  GA Georgia, HI Hawaii, ID Idaho, IL Illinois, IN Indiana, IA Iowa, KS Kansas, KY Kentucky, LA Louisiana, ME Maine,
  MD Maryland, MA Massachusetts, MI Michigan, MN Minnesota, MS Mississippi, MO Missouri, MT Montana, NE Nebraska,
  NV Nevada, NH New Hampshire, NJ New Jersey, NM New Mexico, NY New York, NC North Carolina, ND North Dakota, OH Ohio,
  OK Oklahoma, OR Oregon, PA Pennsylvania, RI Rhode Island, SC South Carolina, SD South Dakota, TN Tennessee, TX Texas,
  UT Utah, VT Vermont, VA Virginia, WA Washington, WV West Virginia, WI Wisconsin, WY Wyoming,
  AB Alberta, BC British Columbia, MB Manitoba, NB New Brunswick, NL Newfoundland, NS Nova Scotia, ON Ontario,
  PE Prince Edward Island, QC Quebec, SK Saskatchewan, YT Yukon,
  ACT Australian Capital Territory, NT Northern Territory, SA South Australia`;

/** Returns "houston Texas" for "houston tx". Returns undefined when query does not end in a region code. */
export function expandRegionCode(query: string): string | undefined {
  const [, leadingText, code] = /^(.+[\s,])([a-z]{2,3})$/i.exec(query) ?? [];
  if (code === undefined) {
    return undefined;
  }
  const entry = splitList(REGION_CODES).find(candidate => candidate.startsWith(`${code.toUpperCase()} `));
  return entry && `${leadingText}${entry.slice(code.length + 1)}`;
}

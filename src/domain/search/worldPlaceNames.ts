import {getBaseKey} from './searchKeys';
import {splitList} from './splitList';

const COUNTRY_NAMES = `
  Afghanistan, Argentina, Armenia, Azerbaijan, Bahrain, Bangladesh, Barbados, Belarus, Benin, Bhutan, Bolivia,
  Bosnia, Brunei, Bulgaria, Burkina Faso, Burma, Cambodia, Cameroon, Chad, China, Djibouti, El Salvador, Emirates,
  Eritrea, Estonia, Ethiopia, Gabon, Gambia, Greenland, Guyana, India, Indonesia, Iran, Iraq, Ivory Coast,
  Kazakhstan, Kiribati, Kosovo, KSA, Kuwait, Kyrgyzstan, Laos, Latvia, Lebanon, Liechtenstein, Maldives, Mali,
  Mauritania, Moldova, Monaco, Mongolia, Montenegro, Mozambique, Myanmar, Namibia, Nauru, Niger, North Korea,
  North Macedonia, Oman, Pakistan, Palestine, Paraguay, Puerto Rico, Qatar, Saudi, Saudi Arabia, Senegal, Serbia,
  Seychelles, SG, Singapore, Somalia, South Sudan, Syria, Tajikistan, Tsina, Tunisia, Turkmenistan, Tuvalu, UAE,
  Ukraine, United Arab Emirates, Venezuela, Vietnam, Yemen`;

const CITY_AND_AREA_NAMES = `
  Abu Dhabi, Ajman, Al Ain, Al Khobar, Amman, Antarctica, Baghdad, Bali, Bangalore, Beijing, Beirut, Buenos Aires,
  Chennai, Da Nang, Dammam, Delhi, Dhaka, Doha, Dubai, Fujairah, Guangzhou, Hanoi, Ho Chi Minh, Jakarta, Jeddah,
  Jubail, Karachi, Khobar, Kyiv, Manama, Mecca, Middle East, Mumbai, Muscat, New Delhi, North Pole, Phnom Penh,
  Pyongyang, Ras Al Khaimah, Riyadh, Saigon, Shanghai, Sharjah, Shenzhen, Siem Reap, Tehran, Vientiane, Xiamen,
  Yangon`;

let namesByKey: ReadonlyMap<string, string> | undefined;

/**
 * Returns well-known places that the public directory may omit, by base key.
 * They are correct spellings, so they are never corrected to a listed name that is one typo away.
 */
export function getWorldPlaceNames(): ReadonlyMap<string, string> {
  namesByKey ??= new Map([COUNTRY_NAMES, CITY_AND_AREA_NAMES].flatMap(splitList).map(name => [getBaseKey(name), name]));
  return namesByKey;
}

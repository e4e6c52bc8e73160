import {parse} from 'plist';
import {z} from 'zod';
import type {CheckContext} from './CheckContext';
import {IOS_APP_PATH, readText} from './projectFiles';

const locationReasonSchema = z.string().includes('to find locales near you; stays on this device');

const SCHEMAS_BY_FILE_NAME = {
  'Info.plist': z.object({
    NSCalendarsUsageDescription: z.string().nonempty(),
    NSCalendarsWriteOnlyAccessUsageDescription: z.string().nonempty(),
    // Never shown. App Store Connect asks for it because the geolocation library links the always-on API.
    NSLocationAlwaysAndWhenInUseUsageDescription: locationReasonSchema,
    NSLocationWhenInUseUsageDescription: locationReasonSchema,
    // react-native-screens styles the status bar through view controllers.
    UIViewControllerBasedStatusBarAppearance: z.literal(true),
  }),
  'PrivacyInfo.xcprivacy': z.object({NSPrivacyCollectedDataTypes: z.tuple([]), NSPrivacyTracking: z.literal(false)}),
};

export function checkPropertyLists({projectRoot}: CheckContext): string[] {
  return Object.entries(SCHEMAS_BY_FILE_NAME).flatMap(([fileName, schema]) => {
    const {error} = schema.safeParse(parse(readText(projectRoot, IOS_APP_PATH, fileName)));
    return error?.issues.map(issue => `${fileName}, ${issue.path.join('.')}: ${issue.message}`) ?? [];
  });
}

import path from 'node:path';
import {readText} from './projectFiles';

const LIBRARY_PATH = path.resolve(__dirname, '../../node_modules/react-native-calendar-events');

describe('the installed react-native-calendar-events', () => {
  const iosSource = readText(LIBRARY_PATH, 'ios/RNCalendarEvents.m');
  const androidSource = readText(LIBRARY_PATH, 'android/src/main/java/com/calendarevents/RNCalendarEvents.java');

  it('requests write-only access on iOS 17 and later', () => {
    expect(iosSource).toContain('[self.eventStore requestWriteOnlyAccessToEventsWithCompletion:completion]');
  });

  it('saves events with write-only access', () => {
    expect(iosSource).toContain('|| status == EKAuthorizationStatusWriteOnly');
  });

  it('reports write-only access as authorized', () => {
    expect(iosSource).toContain('[self isCalendarAccessGranted] ? @"authorized" : @"undetermined"');
  });

  it('catches every exception in the Android thread that saves an event', () => {
    expect(androidSource).toMatch(/"Unable to save event"\);\s*}\s*} catch \(Exception e\)/);
  });

  it('catches every exception in the Android thread that lists calendars', () => {
    expect(androidSource).toMatch(/promise\.resolve\(findEventCalendars\(\)\);\s*} catch \(Exception e\)/);
  });
});

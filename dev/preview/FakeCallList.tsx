import {Fragment, useEffect, useState} from 'react';
import type {FakePhone} from '../fakes/createFakePhone';

const POLL_INTERVAL_MS = 200;

interface Props {
  phone: FakePhone;
}

const formatInstant = (timestampMs: number) => new Date(timestampMs).toISOString();

function listCalls({notifier, calendar, externalApps}: FakePhone): {title: string; lines: string[]}[] {
  return [
    ...[...notifier.scheduledById.values()].map(({title, body, weekday, time, timezone, firstFireMs}) => ({
      title: 'Scheduled notification',
      lines: [title, body, `Weekday ${weekday}, ${time}, ${timezone}`, `First at ${formatInstant(firstFireMs)}`],
    })),
    ...calendar.events.map(({title, location, startMs, endMs, timezone}) => ({
      title: 'Calendar event',
      lines: [title, location, `${formatInstant(startMs)} to ${formatInstant(endMs)}`, timezone],
    })),
    ...externalApps.sharedTexts.map(text => ({title: 'Share text', lines: [text]})),
    ...externalApps.openedUrls.map(url => ({title: 'Opened URL', lines: [url]})),
  ];
}

/** Shows what the app passed to the fakes in place of the phone's own UI. */
export function FakeCallList({phone}: Props) {
  const [calls, setCalls] = useState(() => listCalls(phone));

  useEffect(() => {
    const intervalId = setInterval(() => setCalls(listCalls(phone)), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [phone]);

  return (
    <section data-testid="fake-calls">
      <h2>Sent to the phone</h2>
      {calls.length === 0 && <p>Links, share text, calendar events and notifications appear here.</p>}
      {calls.map(({title, lines}, index) => (
        <Fragment key={index}>
          <h3>{title}</h3>
          <pre>{lines.join('\n')}</pre>
        </Fragment>
      ))}
    </section>
  );
}

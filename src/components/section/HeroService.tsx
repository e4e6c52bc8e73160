import type {LocaleSummary} from '../../domain/summary/summarizeLocale';
import {Column} from '../common/flexLayouts';
import {ThemedText} from '../common/ThemedText';
import {ClockTime} from './ClockTime';

interface Props {
  summary: LocaleSummary;
  showsCountdown?: boolean;
}

/** The next service inside a HeroCard, with its time as the largest text on the screen. */
export function HeroService({summary: {nextService, missingServiceText}, showsCountdown = false}: Props) {
  if (!nextService) {
    return (
      <ThemedText variant="heading" color="onHero">
        {missingServiceText}
      </ThemedText>
    );
  }

  const {schedule, day, countdown, tags, deviceTime} = nextService;
  return (
    <Column>
      <ClockTime time={schedule.startTime} size="hero" />
      <ThemedText variant="secondary" color="onHeroSecondary">
        {[showsCountdown ? `${day}, ${countdown}` : day, ...tags].join(' · ')}
      </ThemedText>
      {deviceTime !== undefined && (
        <ThemedText variant="secondary" color="onHeroSecondary">
          {deviceTime}
        </ThemedText>
      )}
    </Column>
  );
}

import {InfoItem} from './InfoItem';

export function Disclaimer() {
  return (
    <>
      <InfoItem
        icon="information-outline"
        title="An unofficial app"
        description="Not affiliated with the church’s central office."
      />
      <InfoItem
        icon="earth"
        title="Built on public information"
        description="Locales and times come from public sources."
      />
      <InfoItem
        icon="clock-check-outline"
        title="Times can change"
        description="Confirm with the locale before you attend."
      />
    </>
  );
}

import {Linking, Share} from 'react-native';
import {createExternalApps} from './createExternalApps';

const externalApps = createExternalApps();

it('opens a URL without probing for a handler', async () => {
  await externalApps.openUrl('maps://?daddr=14.66,121.05');

  expect(Linking.openURL).toHaveBeenCalledWith('maps://?daddr=14.66,121.05');
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

it('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(externalApps.openUrl('maps://')).rejects.toThrow('Unable to open URL');
});

it("opens the app's page in the system settings", async () => {
  await externalApps.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('shares text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({action: 'dismissedAction', activityType: null});

  await externalApps.shareText('Templo Central');

  expect(share).toHaveBeenCalledWith({message: 'Templo Central'});
});

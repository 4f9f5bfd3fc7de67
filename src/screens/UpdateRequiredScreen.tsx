import { Screen } from '../components/common/Screen';
import { StatusMessage } from '../components/common/StatusMessage';

export function UpdateRequiredScreen() {
  return (
    <Screen>
      <StatusMessage
        icon="arrow-up-circle"
        title="Update Sitwell to continue"
        message="Your records were saved by a newer version. They are untouched, and will open once you update the app."
      />
    </Screen>
  );
}

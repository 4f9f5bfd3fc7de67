import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { StatusMessage } from '../components/common/StatusMessage';
import { useAppDispatch } from '../state/hooks';
import { enterForeground } from '../state/slices/appThunks';

export function ReadErrorScreen() {
  const dispatch = useAppDispatch();
  return (
    <Screen
      footer={
        <Button label="Try again" icon="refresh" onPress={() => void dispatch(enterForeground())} />
      }
    >
      <StatusMessage
        icon="folder-open"
        tone="error"
        title="Couldn't open your records"
        message="Nothing has been changed. If this keeps happening, restart your phone and unlock it first."
      />
    </Screen>
  );
}

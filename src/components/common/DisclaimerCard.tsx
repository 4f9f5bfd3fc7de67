import { Card } from './Card';
import { ThemedText } from './ThemedText';

export function DisclaimerCard() {
  return (
    <Card>
      <ThemedText role="heading" variant="bodyStrong">
        Not a medical device
      </ThemedText>
      <ThemedText color="onSurfaceVariant">
        Sitwell is a reminder and tracking aid. It is not a medical device and gives no medical
        advice. Follow the plan from your care team.
      </ThemedText>
      <ThemedText color="onSurfaceVariant">
        A lift here means whichever pressure relief your care team taught you.
      </ThemedText>
    </Card>
  );
}

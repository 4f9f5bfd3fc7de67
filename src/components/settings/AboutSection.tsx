import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../context/ServicesContext';
import { Footnote } from '../common/Footnote';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

export function AboutSection() {
  const navigation = useNavigation();
  const { device } = useServices();
  return (
    <>
      <SectionHeader title="About" />
      <RowGroup>
        <ListRow
          icon="color-palette"
          title="Severity descriptions"
          onPress={() => navigation.navigate('SeverityGuide')}
        />
        <ListRow
          icon="document-text"
          title="Disclaimer"
          onPress={() => navigation.navigate('Disclaimer')}
        />
        <ListRow icon="information-circle" title="Version" value={device.getAppVersion()} />
      </RowGroup>
      <SectionHeader title="Your data" />
      <Footnote>Everything stays on this phone. Nothing is sent or backed up.</Footnote>
      <RowGroup>
        <ListRow
          isDestructive
          icon="trash"
          title="Delete all data"
          onPress={() => navigation.navigate('DeleteData')}
        />
      </RowGroup>
    </>
  );
}

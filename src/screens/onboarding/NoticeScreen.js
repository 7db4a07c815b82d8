import { RowGroup } from '../../components/cards/Card.js';
import { ListRow } from '../../components/cards/ListRow.js';
import { Button } from '../../components/common/Button.js';
import { Screen } from '../../components/layout/Screen.js';
import { NOTICE_POINTS } from '../../content/notice.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { updateSettings } from '../../services/settingsService.js';

export function NoticeScreen({ navigation, route }) {
  const context = useServiceContext();
  const acceptNotice = useAction(async () => {
    await updateSettings(context, { disclaimerAccepted: true });
    navigation.navigate(route.params.nextRouteName);
  });
  return (
    <Screen
      title="Before you start"
      footer={<Button label="I understand and accept" onPress={acceptNotice.run} />}
    >
      <RowGroup>
        {NOTICE_POINTS.map((point) => (
          <ListRow key={point.icon} {...point} />
        ))}
      </RowGroup>
    </Screen>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';

import {
  api,
  locationFieldsSchema,
  roomFieldsSchema,
} from '@dispensary/domain';

import {
  Button,
  Form,
  FormError,
  Group,
  Inset,
  ProgressBar,
  Screen,
  SubmitButton,
  Text,
  TextField,
} from '@/components';
import {
  useApiMutation,
  useApiQuery,
  useLocations,
  useOptionalLocation,
  useSessionActions,
} from '@/data';
import { QueryState } from '@/features/sync';
import { continueAt, navigate } from '@/navigation';
import { space } from '@/theme';

import { blankLocation, LocationFields } from '../components/LocationFields';
import { useNewId } from '../components/RecordForms';
import { StockSources } from '../components/StockSources';

const STEPS = 3;

function Step({
  number,
  question,
  footer,
  children,
}: PropsWithChildren<{
  number: number;
  question: string;
  footer?: ReactNode;
}>) {
  return (
    <Screen compact title={`Step ${number} of ${STEPS}`} footer={footer}>
      <Inset>
        <ProgressBar label="Set-up" value={number} total={STEPS} />
        <Text
          variant="largeTitle"
          align="center"
          style={{ paddingVertical: space.lg }}
        >
          {question}
        </Text>
      </Inset>
      {children}
    </Screen>
  );
}

function LocationStep() {
  const id = useNewId();
  const create = useApiMutation(api.createLocation);
  return (
    <Form
      schema={locationFieldsSchema}
      initialValues={blankLocation()}
      onSubmit={fields => create.run({ body: { ...fields, id } })}
    >
      <Step
        number={1}
        question="Which store comes first?"
        footer={<SubmitButton label="Continue" />}
      >
        <FormError />
        <LocationFields />
      </Step>
    </Form>
  );
}

function RoomStep({ locationId }: { locationId: string }) {
  const id = useNewId();
  const create = useApiMutation(api.createRoom);
  return (
    <Form
      schema={roomFieldsSchema}
      initialValues={{ name: '' }}
      onSubmit={fields => create.run({ body: { ...fields, id, locationId } })}
    >
      <Step
        number={2}
        question="Where is its stock kept?"
        footer={<SubmitButton label="Continue" />}
      >
        <FormError />
        <Group footer="Start with one room. You can add others later, and an import adds the rooms in its file.">
          <TextField
            name="name"
            label="Room name"
            placeholder="Vault"
            autoFocus
          />
        </Group>
      </Step>
    </Form>
  );
}

function StockStep({ locationId }: { locationId: string }) {
  const isInLocation = useOptionalLocation() !== undefined;
  const { pickLocation } = useSessionActions();

  function open(screen: 'Import' | 'PackageForm' | 'Home') {
    if (isInLocation) return navigate(screen);
    continueAt(screen);
    pickLocation(locationId);
  }

  return (
    <Step
      number={3}
      question="What is on the shelves?"
      footer={
        <Button
          kind="secondary"
          label="Do this later"
          onPress={() => open('Home')}
        />
      }
    >
      <Group>
        <StockSources onChoose={open} />
      </Group>
    </Step>
  );
}

/** The step follows from what exists, so that a reload or a break loses nothing. */
export function OnboardingScreen() {
  const [first] = useLocations();
  const locationId = (useOptionalLocation() ?? first)?.id;
  const rooms = useApiQuery(
    api.listRooms,
    { query: { locationId, limit: 1 } },
    { skip: !locationId },
  );

  if (!locationId) return <LocationStep />;
  if (!rooms.data)
    return (
      <Screen compact title="Set-up">
        <QueryState query={rooms}>{null}</QueryState>
      </Screen>
    );
  return rooms.data.items.length === 0 ? (
    <RoomStep locationId={locationId} />
  ) : (
    <StockStep locationId={locationId} />
  );
}

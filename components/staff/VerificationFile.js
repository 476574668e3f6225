import { useTranslation } from 'react-i18next';
import { useVerificationFile } from '../../lib/staff/useConsole';
import { useConsoleNavigation } from '../../lib/staff/useConsoleNavigation';
import { PrivatePicture } from '../safety/PrivatePicture';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { BirthDateRow } from './BirthDateRow';
import { DecisionButton } from './DecisionButton';
import { Actions, FilePane, FileState } from './FilePane';
import { History } from './History';
import { PersonRow } from './PersonRow';

// Each takes a share of the width in proportion to its shape, which gives both the same height.
const SHAPES = { id: 3 / 2, selfie: 3 / 4 };

function Evidence({ kind, path }) {
  const { t } = useTranslation();
  const name = t(`safety.identity.${kind}.name`);
  return (
    <Column gap="s" style={{ flex: SHAPES[kind] }}>
      <Text variant="caps" tone="secondary">
        {name}
      </Text>
      <PrivatePicture bucket="identity" path={path} name={name} style={{ aspectRatio: SHAPES[kind] }} />
    </Column>
  );
}

function Verification({ verification: { id, person, status, reason, idImagePath, selfiePath } }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'staff' });
  const { moveOnFrom } = useConsoleNavigation();
  const decision = { input: { verificationId: id }, person, onDecided: () => moveOnFrom('verifications') };
  const pending = status === 'pending';
  const footer = pending && (
    <Actions>
      <DecisionButton name="reject" {...decision} />
      <DecisionButton name="approve" main {...decision} />
    </Actions>
  );
  return (
    <FilePane footer={footer}>
      <RowGroup>
        <PersonRow person={person} detail={person.email} />
        {!person.deleted && <BirthDateRow person={person} />}
      </RowGroup>
      {pending ? (
        <>
          <Row top>
            <Evidence kind="id" path={idImagePath} />
            <Evidence kind="selfie" path={selfiePath} />
          </Row>
          <Notice title={t('verification.checkTitle')} message={t('verification.check')} />
        </>
      ) : (
        <Notice
          tone={status === 'verified' ? 'good' : 'bad'}
          title={t(`log.actions.identity_${status}`)}
          message={reason}
        />
      )}
      <History of={person} />
    </FilePane>
  );
}

export const VerificationFile = ({ id }) => (
  <FileState query={useVerificationFile(id)}>
    {(verification) => <Verification verification={verification} />}
  </FileState>
);

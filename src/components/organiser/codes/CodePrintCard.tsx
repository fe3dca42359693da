import type {ReactElement} from 'react';
import {CARDS_PER_PAGE} from '../../../../core/api/participants';
import {numberText} from '../../../../core/format';
import {useDownload} from '../../../api/eventQueries';
import AppText from '../../AppText';
import Button from '../../Button';
import Card from '../../Card';
import Cluster from '../../Cluster';
import Failure from '../../Failure';
import FirstFew from '../FirstFew';

type CodePrintCardProps = {eventId: string; codeCount: number};

const CodePrintCard = ({
  eventId,
  codeCount,
}: CodePrintCardProps): ReactElement => {
  const download = useDownload();
  const pages = Array.from(
    {length: Math.ceil(codeCount / CARDS_PER_PAGE)},
    (_, index) => index + 1,
  );

  const renderPage = (page: number): ReactElement => {
    const first = numberText((page - 1) * CARDS_PER_PAGE + 1);
    const last = numberText(Math.min(page * CARDS_PER_PAGE, codeCount));
    return (
      <Button
        key={page}
        kind="secondary"
        icon="print"
        label={pages.length > 1 ? `Cards ${first} to ${last}` : 'Print cards'}
        onPress={() =>
          download.mutate(`/events/${eventId}/cards.html?page=${page}`)
        }
      />
    );
  };

  return (
    <Card title="Export or print">
      <AppText>
        A card holds the bib, name, code and a QR code, to hand out with the
        bib.
      </AppText>
      <Failure error={download.error} />
      <Cluster>
        <Button
          kind="secondary"
          icon="download"
          label="Export codes"
          onPress={() => download.mutate(`/events/${eventId}/codes.csv`)}
        />
        <FirstFew items={pages} renderItem={renderPage} />
      </Cluster>
    </Card>
  );
};

export default CodePrintCard;

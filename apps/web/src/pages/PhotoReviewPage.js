import { IoImagesOutline } from 'react-icons/io5';
import { useSearchParams } from 'react-router-dom';
import { Card } from '../components/common/Card.js';
import { MessageView } from '../components/common/MessageView.js';
import { Page } from '../components/common/Page.js';
import { PagedList } from '../components/common/PagedList.js';
import { SegmentedControl } from '../components/common/SegmentedControl.js';
import { PhotoGrid } from '../components/photos/PhotoGrid.js';
import { usePagedList } from '../hooks/usePagedList.js';
import { teamApi } from '../services/teamApi.js';

const PAGE_SIZE = 24;
const VIEW_LABELS = { unreviewed: 'To review', reviewed: 'Reviewed' };

export function PhotoReviewPage() {
  const [searchParams, setSearchParams] = useSearchParams();
  const selectedView = searchParams.get('view') ?? 'unreviewed';
  const isReviewed = selectedView === 'reviewed';
  const list = usePagedList('photos', teamApi.listPhotos, { isReviewed, limit: PAGE_SIZE });

  const viewControl = (
    <SegmentedControl
      label="Photos to show"
      options={VIEW_LABELS}
      value={selectedView}
      onChange={view => setSearchParams({ view })}
    />
  );
  const emptyView = (
    <MessageView
      icon={IoImagesOutline}
      title={isReviewed ? 'No reviewed photos' : 'No photos to review'}
    >
      {isReviewed
        ? 'Photos move here when someone marks them as reviewed.'
        : 'New photos appear here as participants send them.'}
    </MessageView>
  );

  return (
    <Page
      title="Photo review"
      description="Remove photos that show people, then mark the rest as reviewed."
      action={viewControl}
    >
      <Card>
        <PagedList list={list} emptyView={emptyView}>
          {photos => <PhotoGrid photos={photos} />}
        </PagedList>
      </Card>
    </Page>
  );
}

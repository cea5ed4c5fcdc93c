import { type ReactNode, useCallback } from 'react';

import { Loaded } from '@/components/status';
import { Skeleton } from '@/components/ui';
import { createResource, useResource } from '@/lib/data';
import type { StoredFile } from '@/lib/files';
import { download } from '@/lib/files/deliver.web';
import { radius, shadows } from '@/lib/theme';

import { ViewerLink } from './ViewerLink';

// From memory and not by a signed address, which would expire under the viewer's Save and Print.
// A document's file never changes, so it is fetched once.
const contents = createResource<File, StoredFile>({
  topics: [],
  fetch: async (file, { previous }) => previous ?? download(file),
});

const FRAME_STYLE = { flex: 1, border: 0, borderRadius: radius.panel, boxShadow: shadows.card };

function Frame({ pdf }: { pdf: File }): ReactNode {
  const show = useCallback(
    (frame: HTMLIFrameElement) => {
      const url = URL.createObjectURL(pdf);
      frame.src = `${url}#toolbar=0&navpanes=0&view=FitH`;
      return () => URL.revokeObjectURL(url);
    },
    [pdf],
  );
  return <iframe ref={show} title={pdf.name} style={FRAME_STYLE} />;
}

function InlineViewer({ file }: { file: StoredFile }): ReactNode {
  return (
    <Loaded from={useResource(contents(file))} skeleton={<Skeleton height={560} />}>
      {(pdf) => <Frame pdf={pdf} />}
    </Loaded>
  );
}

/** A browser without a PDF viewer would download a framed file unasked. */
export const Viewer = navigator.pdfViewerEnabled ? InlineViewer : ViewerLink;

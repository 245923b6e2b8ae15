'use dom';

import type { DomTaskProps } from '../domTasks/domTaskProtocol';
import { useDomTaskMethods } from '../domTasks/useDomTaskMethods';
import { createPdfMethods } from './createPdfMethods';

export default function PdfTask(props: DomTaskProps): null {
  useDomTaskMethods(props, createPdfMethods);
  return null;
}

import App from '../../App';
import { confirmWithFakeSheet, FakePaymentSheet } from './FakePaymentSheet';

/** The app as it runs against the fakes. metro.config.cjs puts this in App's place when their address is set. */
export default function DevApp() {
  return (
    <App confirm={confirmWithFakeSheet}>
      <FakePaymentSheet />
    </App>
  );
}

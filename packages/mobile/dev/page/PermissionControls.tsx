// Selects how the simulated phone answers permission requests.
import SegmentedControl from './SegmentedControl';

export default function PermissionControls() {
  return (
    <section>
      <SegmentedControl
        name="cameraPermission"
        label="Camera permission"
        options={{ granted: 'Granted', denied: 'Denied' }}
      />
      <SegmentedControl
        name="locationPermission"
        label="Location permission"
        options={{
          granted: 'Granted',
          approximate: 'Approximate',
          denied: 'Denied',
        }}
      />
    </section>
  );
}

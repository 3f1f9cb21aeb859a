import { describeReason } from './reason';

test.each([
  ['sentry_aware_object_detection', 'motion', 'Motion nearby', null],
  ['sentry_aware_accel_0.469145', 'impact', 'Impact', 0.469145],
  ['sentry_aware_accel_-0.7', 'impact', 'Impact', 0.7],
  ['sentry_aware_accel_', 'impact', 'Impact', null],
  ['sentry_panic_accel_1.25', 'alarm', 'Impact with alarm', 1.25],
  ['sentry_locked_handle_pulled', 'doorHandle', 'Door handle', null],
  ['user_interaction_honk', 'honk', 'Honk', null],
  ['user_interaction_dashcam_icon_tapped', 'savedByDriver', 'Saved by tap', null],
  ['vehicle_auto_emergency_braking', 'emergencyBraking', 'Emergency braking', null],
  [' SENTRY_AWARE_ACCEL_2 ', 'impact', 'Impact', 2],
  ['sentry_aware_glass_break', 'other', 'Glass break', null],
  ['vehicle_airbag_deployed', 'other', 'Vehicle airbag deployed', null],
  ['___', 'other', 'Other', null],
])('describes %s', (rawReason, type, label, impactStrength) => {
  expect(describeReason(rawReason)).toEqual({ type, label, impactStrength });
});

test.each([null, '', '  '])('has no description for %p', (rawReason) => {
  expect(describeReason(rawReason)).toBeNull();
});

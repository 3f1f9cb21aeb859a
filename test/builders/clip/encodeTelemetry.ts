import { PbfWriter } from 'pbf';
import type { TelemetrySample } from '../../../src/domain/telemetry/telemetrySample';
import { buildNalUnit } from './encodeH264';

const GEAR_VALUES = { P: 0, D: 1, R: 2, N: 3 };
const ASSIST_VALUES = { off: 0, selfDriving: 1, autosteer: 2, cruiseControl: 3 };
const MAX_MESSAGE_BYTES = 128;

const messageBuffer = new Uint8Array(MAX_MESSAGE_BYTES);

/** Returns the car's protobuf message, which omits zero values. */
export function encodeTelemetryMessage(sample: TelemetrySample, frameCounter = 1) {
  const writer = new PbfWriter(messageBuffer);
  const writeVarint = (field: number, value: number | boolean) =>
    value && writer.writeVarintField(field, +value);
  const writeFloat = (field: number, value: number) => value && writer.writeFloatField(field, value);
  const writeDouble = (field: number, value: number | null) => value && writer.writeDoubleField(field, value);
  writeVarint(1, 1);
  writeVarint(2, GEAR_VALUES[sample.gear]);
  writeVarint(3, frameCounter);
  writeFloat(4, (sample.isReversing ? -sample.speedKph : sample.speedKph) / 3.6);
  writeFloat(5, sample.accelPct);
  writeFloat(6, sample.steeringDeg);
  writeVarint(7, sample.blinkerL);
  writeVarint(8, sample.blinkerR);
  writeVarint(9, sample.brake);
  writeVarint(10, ASSIST_VALUES[sample.assistState]);
  writeDouble(11, sample.lat);
  writeDouble(12, sample.lon);
  writeDouble(13, sample.headingDeg);
  writeDouble(14, sample.ax);
  writeDouble(15, sample.ay);
  writeDouble(16, sample.az);
  const message: number[] = [];
  for (let index = 0; index < writer.pos; index += 1) message.push(messageBuffer[index]!);
  return message;
}

export function buildTelemetryNalUnit(message: number[], marker = [0x42, 0x42, 0x42, 0x69]) {
  const payloadBytes = marker.length + message.length;
  const sizeBytes = payloadBytes < 255 ? [payloadBytes] : [255, payloadBytes - 255];
  return buildNalUnit(0x06, [0x05].concat(sizeBytes, marker, message, 0x80));
}

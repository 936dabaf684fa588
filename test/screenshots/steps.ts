import {expect} from '@playwright/test';

import type {Position} from '@/domain/geo';

import type {SimulatorSettings} from '../../dev/preview/simulatorSettings';
import {centerMapOn, doubleTapMap} from '../e2e/mapDriver';
import type {Driver, Label} from './Driver';

/** A label is a button to press. */
export type Step = Label | ((driver: Driver) => Promise<void>);

export async function runSteps(driver: Driver, steps: Step[]): Promise<void> {
  for (const step of steps) {
    await (typeof step === 'function' ? step(driver) : driver.press(step));
  }
}

export function selectTab(label: Label): Step {
  return driver => driver.press(label, 'tab');
}

export function selectRadio(label: Label): Step {
  return driver => driver.press(label, 'radio');
}

export function fillField(label: Label, text: string): Step {
  return driver => driver.fill(label, text);
}

export function centerMap(position: Position, zoom: number): Step {
  return ({page}) => centerMapOn(page, position, zoom);
}

export function doubleTapAt(position: Position): Step {
  return ({page}) => doubleTapMap(page, position);
}

/** Starts on the map, and ends in Fly mode. The flight of the simulator continues where it was. */
export function fly(
  seconds: number,
  changes: Partial<SimulatorSettings> = {},
): Step {
  return async driver => {
    const {page} = driver;
    await page.evaluate(
      settings => window.flightSimulator.configure(settings),
      {rate: 0, ...changes},
    );
    await driver.press('map:mode.FLY', 'radio');
    await expect(await driver.find('fly:nearest.title')).toBeVisible();
    await driver.waitUntilSettled();
    await page.evaluate(
      duration => window.flightSimulator.advance(duration),
      seconds,
    );
  };
}

export function importFile(content: string): Step {
  return async driver => {
    const chooser = driver.page.waitForEvent('filechooser');
    await driver.press('flightPlan:chooseFile');
    await (
      await chooser
    ).setFiles({
      name: 'EPGD-EPBY.gpx',
      mimeType: 'application/gpx+xml',
      buffer: Buffer.from(content),
    });
  };
}

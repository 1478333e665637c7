/// <reference types="expo/types" />
import './preview.css';

import { registerRootComponent } from 'expo';

import { launchSavedRuntime } from './runtime';
import { scenarioRunner } from './scenarios/scenario-runner';
import { SimulatorFrame } from './simulator/simulator-frame';

globalThis.scenarioRunner = scenarioRunner;
void launchSavedRuntime();
registerRootComponent(SimulatorFrame);

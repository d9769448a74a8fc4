import '@expo/metro-runtime';
import './preview.css';

import { registerApp } from '@/register-app';

import { createDevServices } from './services';

registerApp(createDevServices());

import { registerApp } from './src/register-app';
import { createProductionServices } from './src/services/phone/production';

registerApp(createProductionServices(process.env.EXPO_PUBLIC_API_URL));

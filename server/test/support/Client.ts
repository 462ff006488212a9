export * from '../../../demo/kit/Client';

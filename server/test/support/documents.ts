export * from '../../../demo/kit/documents';

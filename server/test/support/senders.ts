export * from '../../../demo/kit/senders';

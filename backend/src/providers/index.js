import { createAnswers } from '../demo/answers.js';
import { createAssistantStandIn } from '../demo/assistantStandIn.js';
import { createPaymentStandIn } from '../demo/paymentStandIn.js';
import { createRegistersStandIn } from '../demo/registersStandIn.js';
import { createAssistantModel } from './assistantModel.js';
import { createPaymentGateway } from './payment.js';
import { createRegistersGateway } from './registers.js';

function standIns(now) {
  const answers = createAnswers();
  return {
    answers,
    payment: createPaymentStandIn({ answers, now }),
    registers: createRegistersStandIn({ answers }),
    assistantModel: createAssistantStandIn({ answers }),
  };
}

const adapters = ({ paymentGateway, registersGateway, assistantModel }) => ({
  payment: paymentGateway && createPaymentGateway(paymentGateway),
  registers: registersGateway && createRegistersGateway(registersGateway),
  assistantModel: assistantModel && createAssistantModel(assistantModel),
});

/** Stand-ins in the demo and nowhere else. Otherwise each provider is its adapter, or null with no setting. */
export const createProviders = ({ config, now }) => (config.demo ? standIns(now) : adapters(config));

/** What /api/config tells the app. */
export const offeredProviders = ({ payment, registers, assistantModel }) => ({
  payment: Boolean(payment),
  registers: Boolean(registers),
  assistantModel: Boolean(assistantModel),
});

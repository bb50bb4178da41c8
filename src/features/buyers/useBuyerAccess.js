import { useConfirm, useToast } from '../../components/common';
import { useUpdateBuyerMutation } from '../../store/api';
import { getErrorMessage } from '../../utils/errors';

/** `toggleAccess` disables an active `buyer`, after asking, and enables a disabled one. */
export const useBuyerAccess = buyer => {
  const confirm = useConfirm();
  const showToast = useToast();
  const [updateBuyer, { isLoading }] = useUpdateBuyerMutation();

  const confirmDisabling = () =>
    confirm({
      title: 'Disable this buyer?',
      message: `${buyer.businessName} will be signed out and cannot sign in until you enable them again. Their orders stay.`,
      confirmLabel: 'Disable',
      isDestructive: true,
    });

  const toggleAccess = async () => {
    const active = !buyer.active;
    if (!active && !(await confirmDisabling())) {
      return;
    }
    try {
      await updateBuyer({ buyerId: buyer.id, body: { active } }).unwrap();
      showToast({ message: active ? 'Buyer enabled' : 'Buyer disabled' });
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    }
  };

  return { isSaving: isLoading, toggleAccess };
};

import { type ComponentProps, type ReactNode, useState } from "react";
import { IconAction } from "./IconAction";
import { MenuSheet } from "./MenuSheet";

type Props = Omit<ComponentProps<typeof MenuSheet>, "onClose"> & { label: string };

export function MenuButton({ label, ...menu }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconAction icon="dots-vertical" label={label} onPress={() => setOpen(true)} />
      {open && <MenuSheet {...menu} onClose={() => setOpen(false)} />}
    </>
  );
}

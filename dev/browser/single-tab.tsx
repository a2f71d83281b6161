import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";

type Turn = "asking" | "waiting" | "ours";

/** After a reload, the page before this one holds the lock a moment longer. */
const PATIENCE_MS = 500;

function useDatabaseTurn(): Turn {
  const [turn, setTurn] = useState<Turn>("asking");

  useEffect(() => {
    const timer = setTimeout(() => setTurn("waiting"), PATIENCE_MS);
    let release: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));

    void navigator.locks.request("kratje-database", () => {
      clearTimeout(timer);
      setTurn("ours");
      return released;
    });
    return () => {
      clearTimeout(timer);
      release();
    };
  }, []);

  return turn;
}

/** A browser lets one tab open the database. Any other waits here for its turn. */
export function SingleTab({ children }: PropsWithChildren): ReactNode {
  const turn = useDatabaseTurn();
  if (turn === "asking") return null;
  if (turn === "ours") return children;
  return (
    <main className="backdrop notice">
      <h1>Kratje is open in another tab</h1>
      <p>One tab at a time can use your collection. Close the other, and this one takes over.</p>
      <p>For a second collection, use another browser profile.</p>
    </main>
  );
}

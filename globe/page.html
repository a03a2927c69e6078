<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            http-equiv="Content-Security-Policy"
            content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data:" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, maximum-scale=1" />
        <title>3D globe</title>
        <style>
            body,
            canvas,
            #labels {
                position: fixed;
                inset: 0;
                width: 100%;
                height: 100%;
                margin: 0;
                overflow: hidden;
                touch-action: none;
                -webkit-user-select: none;
                user-select: none;
                -webkit-tap-highlight-color: transparent;
                outline: none;
            }
            #labels {
                pointer-events: none;
                font:
                    700 12px/18px system-ui,
                    sans-serif;
            }
            #labels div {
                position: absolute;
                bottom: 100%;
                padding: 0 6px;
                border-radius: 6px;
                white-space: nowrap;
                color: var(--ink);
                background: var(--ground);
                box-shadow: 0 1px 3px #0006;
            }
            #labels div::after {
                content: '';
                position: absolute;
                z-index: -1;
                top: calc(100% + min(0px, var(--stem)));
                left: calc(50% - 1px + var(--foot));
                width: 2px;
                height: max(var(--stem), -1 * var(--stem));
                background: inherit;
            }
            #labels .background {
                font-weight: 600;
                background: none;
                box-shadow: none;
                text-shadow:
                    0 0 2px var(--ground),
                    0 0 2px var(--ground),
                    0 0 3px var(--ground),
                    0 0 4px var(--ground);
            }
            #labels .background::after {
                width: 1px;
                background: var(--ink);
            }
            #labels .coloured {
                color: #141414;
            }
        </style>
    </head>
    <body>
        <canvas
            tabindex="0"
            role="img"
            aria-label="The flight over the terrain, in 3D"></canvas>
        <div id="labels"></div>
        <script></script>
    </body>
</html>

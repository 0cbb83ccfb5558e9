appId: com.lanyuan.app
name: A typed cup code is genuine once and then a repeat
---
- runFlow: shared/launch.yaml
- tapOn:
    id: tab-verify
- tapOn:
    id: verify-code
- inputText: ${MAESTRO_CUP_CODE}
- tapOn:
    id: verify-submit
- assertVisible:
    id: verdict-genuine
- tapOn:
    id: result-check-another
- tapOn:
    id: verify-code
- inputText: ${MAESTRO_CUP_CODE}
- tapOn:
    id: verify-submit
- assertVisible:
    id: verdict-repeat
